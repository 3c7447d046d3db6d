import { createStyles, typography } from '../../theme';

export const useStyles = createStyles(() => typography);
