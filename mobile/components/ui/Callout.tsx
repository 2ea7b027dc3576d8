import { useEffect, type ReactNode } from 'react';
import { corners, type Accent } from '@/constants/theme';
import { useSpoken } from '@/lib/device/screen-reader';
import { usePalette } from '@/lib/theme';
import { hideSuccessToast } from '@/lib/utils/toast';
import { Column, Row } from './Flex';
import { AppIcon, type IconShape } from './AppIcon';
import { AppText } from './AppText';

interface CalloutProps {
  text: string;
  accent?: Accent;
  icon?: IconShape;
  /** A button that follows from the text. */
  children?: ReactNode;
}

/** A tinted note. One of danger is announced as it appears, and no toast covers it. */
export function Callout({ text, accent = 'info', icon, children }: CalloutProps): ReactNode {
  const backgroundColor = usePalette()[`${accent}Tint`];
  const isFailure = accent === 'danger';
  useSpoken(isFailure && text);
  useEffect(() => {
    if (isFailure) hideSuccessToast();
  }, [isFailure, text]);
  return (
    <Column gap="sm" padding="md" style={{ backgroundColor, borderRadius: corners.md }}>
      <Row>
        {icon && <AppIcon shape={icon} size={18} color={accent} />}
        <AppText
          kind="small"
          color={accent}
          role={isFailure ? 'alert' : undefined}
          aria-live={isFailure ? undefined : 'polite'}
          grow
        >
          {text}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}
