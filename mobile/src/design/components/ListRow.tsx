import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { useTheme } from '../theme';
import { showUnexpectedError } from '../toast';
import { SPACING, type Tone } from '../tokens';
import { useIsNarrow } from '../useIsNarrow';
import { Card } from './Card';
import { Icon, IconTile, type IconComponent } from './Icon';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Below this width, at large text sizes, the icon would force words to break. */
const MIN_WIDTH_WITH_ICON = 200;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Muted text at the end of the row. */
  value?: string;
  icon?: IconComponent;
  tone?: Tone;
  onPress?: () => unknown;
  /** A control beside the pressable area. It replaces the chevron. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  onPress,
  trailing,
}: ListRowProps): ReactNode {
  const isNarrow = useIsNarrow(MIN_WIDTH_WITH_ICON);
  const content = (
    <>
      {icon && !isNarrow && <IconTile icon={icon} tone={tone} />}
      <Column isFlexible>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text color="textMuted" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {onPress && !trailing && <Icon icon={ChevronRight} color="textMuted" size={18} />}
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable
          accessibilityLabel={[title, subtitle, value].filter(Boolean).join(', ')}
          onPress={onPress}
          pressedScale={0.99}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <Row gap="md" style={styles.content}>
          {content}
        </Row>
      )}
      {trailing}
    </Row>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const toggle = (
    <Switch
      accessibilityLabel={rowProps.title}
      value={isOn}
      onValueChange={(value) => void Promise.resolve(onChange(value)).catch(showUnexpectedError)}
      trackColor={{ false: colors.fieldBorder, true: colors.primary }}
      thumbColor={colors.onHero}
    />
  );
  return <ListRow {...rowProps} trailing={toggle} />;
}

/** A card of rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isList>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
});
