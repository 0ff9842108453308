import type { CSSProperties, ReactNode } from 'react';

import { menuLabel } from '../menuItem';
import { fonts, size, typography } from '../theme';
import type { ResultRowProps } from './types';

const TITLE = { ...typography.body, fontFamily: fonts.strong } as CSSProperties;
const DETAIL = typography.small as CSSProperties;
const THREE_DOTS = 'M16 22h0m6 0h0m6 0h0';

/** Plain elements: a screenful changes with each letter, too many for react-native-web in a frame. */
export function ResultRow(props: ResultRowProps): ReactNode {
  const { title, detail, onPress, onMenu, testID } = props;
  return (
    <div className="result">
      <button type="button" className="result-open" data-testid={testID} onClick={onPress}>
        <span dir="auto" style={TITLE}>
          {title}
        </span>
        <span className="result-detail" style={DETAIL}>
          {detail}
        </span>
      </button>
      <button type="button" className="result-menu" aria-label={menuLabel(title)} onClick={onMenu}>
        <svg aria-hidden width={size.target} height={size.target}>
          <path d={THREE_DOTS} />
        </svg>
      </button>
    </div>
  );
}
