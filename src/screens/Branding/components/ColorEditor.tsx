import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, TextField, Touchable } from '../../../components';
import { parseHexColor, PRESET_COLORS } from '../brandColors';
import { styles } from '../styles';
import { ControlRow } from './ControlRow';
import { HueShadePicker } from './HueShadePicker';

interface ColorEditorProps {
  color: string;
  /** The content of the hex field, which may be incomplete. */
  text: string;
  /** An incomplete hex code is an error only after an attempt to save. */
  isSubmitted: boolean;
  onChange: (text: string) => void;
}

export function ColorEditor({
  color,
  text,
  isSubmitted,
  onChange,
}: ColorEditorProps): ReactElement {
  const { t } = useTranslation('branding');
  return (
    <Card style={styles.editor}>
      <View role="radiogroup" style={styles.presets}>
        {PRESET_COLORS.map(preset => (
          <Touchable
            key={preset.name}
            role="radio"
            aria-label={t(`presets.${preset.name}`)}
            aria-checked={preset.color === color}
            onPress={() => onChange(preset.color)}
            style={styles.preset}
          >
            <View style={[styles.swatch, { backgroundColor: preset.color }]}>
              {preset.color === color && (
                <Icon name="checkmark" color="background" />
              )}
            </View>
          </Touchable>
        ))}
      </View>
      <HueShadePicker color={color} onChange={onChange} />
      <ControlRow label={t('hexShort')}>
        <TextField
          hideLabel
          label={t('hex')}
          icon="color-fill-outline"
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          value={text}
          error={
            isSubmitted && !parseHexColor(text) ? t('invalidHex') : undefined
          }
          onChangeText={onChange}
        />
      </ControlRow>
    </Card>
  );
}
