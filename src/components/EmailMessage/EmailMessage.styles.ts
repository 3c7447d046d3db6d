import { createStyles, fonts } from '../../theme';

export const useStyles = createStyles(() => ({
  email: { fontFamily: fonts.bold },
}));
