import { readableColumn, space } from '../theme';

/** Plain objects, which a browser's own elements can take as well as a view. */
export const listLayout = {
  content: {
    ...readableColumn,
    flexGrow: 1,
    paddingLeft: space.lg,
    paddingRight: space.lg,
    paddingTop: space.xs,
  },
  header: { gap: space.md, paddingBottom: 10 },
  card: { paddingBottom: 10 },
} as const;
