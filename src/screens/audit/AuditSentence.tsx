import type { AuditEntry } from '@kinlatch/domain/entities/audit-entry';
import type { ReactElement } from 'react';
import { Text, type TextProps } from '../../components/text/Text';
import { useTranslation } from '../../i18n/use-translation';
import { getSentenceParts } from './audit-sentence';

interface AuditSentenceProps extends Pick<TextProps, 'variant' | 'align'> {
  entry: AuditEntry;
}

export function AuditSentence({ entry, ...appearance }: AuditSentenceProps): ReactElement {
  const { t } = useTranslation();
  const textProps = { ...appearance, maxFontSizeMultiplier: 1.5 };
  return (
    <Text {...textProps} weight="regular">
      {getSentenceParts(t, entry).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} {...textProps} weight="semibold">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
