import { useState } from 'react';
import { useTranslation } from '@/i18n';
import { focusContent } from '../keyboard/focus';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { radius, useTheme } from '../theme';

/** A keyboard's first stop. It is out of sight until it has the focus. */
export function SkipLink() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Touchable
      id="skip-link"
      onPress={focusContent}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      fill={colors.face}
      style={{
        position: 'absolute',
        zIndex: 1,
        left: 12,
        top: focused ? 16 : -200,
        padding: 12,
        borderRadius: radius.face,
      }}
    >
      <Text strong>{t('shell.skip')}</Text>
    </Touchable>
  );
}
