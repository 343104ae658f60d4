import type { EvidenceSource } from '@evenweek/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactNode } from 'react';

import {
  Badge,
  Button,
  Column,
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  Sheet,
  SIZE,
  SPACING,
  Text,
  Touchable,
} from '@/design';
import { useServices } from '@/services/services';

export function SourceCard({ source }: { source: EvidenceSource }): ReactNode {
  const styles = useStyles();
  const { openUrl } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const { title, detail, finding, citation, url } = source;
  return (
    <>
      <Touchable
        accessibilityLabel={`Source: ${title}, ${detail}`}
        onPress={() => setIsOpen(true)}
        pressedScale={0.98}
        style={styles.card}
      >
        <Icon icon={BookOpen} color="primary" size={18} />
        <Column isFlexible>
          <Text variant="captionStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </Column>
        <Icon icon={ChevronRight} color="textMuted" size={SIZE.iconSmall} />
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <Row>
          <Badge icon={BookOpen} label={detail} />
        </Row>
        <Text>{finding}</Text>
        <Column gap="xxs" style={styles.citation}>
          <Text variant="captionStrong">Source</Text>
          <Text variant="caption" color="textMuted" selectable>
            {citation}
          </Text>
        </Column>
        <Text variant="caption" color="textMuted">
          Research describes groups of people. It can’t predict what will happen for you.
        </Text>
        {url?.startsWith('https://') && (
          <Button
            label="Read the paper"
            icon={ExternalLink}
            variant="soft"
            onPress={() => openUrl(url)}
          />
        )}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
    backgroundColor: colors.background,
  },
  citation: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.background },
}));
