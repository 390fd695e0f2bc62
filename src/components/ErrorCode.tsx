import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '../constants/theme';
import { Row } from './Row';
import { Text } from './Text';

const MAX_FONT_SCALE = 1.4;

/** A code is for support staff, so it is labelled and stays smaller than the sentence above it. */
export function ErrorCode({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap={spacing.xs}>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('errorCode')}
      </Text>
      <Text selectable variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {code}
      </Text>
    </Row>
  );
}
