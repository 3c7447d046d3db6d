import { createStyles, spacing } from '../../theme';

export const useStyles = createStyles(() => ({
  form: { gap: spacing.sm },
  // The button moves below the field when its label would leave the field under 60% of the row.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  field: { flexGrow: 1, flexBasis: '60%' },
}));
