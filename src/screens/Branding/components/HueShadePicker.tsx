import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Slider } from '../../../components';
import {
  convertHexToHsl,
  convertHslToHex,
  type HslColor,
} from '../../../domain';
import { ControlRow } from './ControlRow';

const MAX_HUE = 359;
const MIN_LIGHTNESS_PCT = 15;
const MAX_LIGHTNESS_PCT = 85;
/** Moving the hue raises the saturation to this value, because the hue of a gray is invisible. */
const MIN_HUE_SATURATION = 0.6;

function getHueColor(hue: number): string {
  return convertHslToHex({ hue, saturation: 0.9, lightness: 0.6 });
}

const HUE_TRACK_COLORS = [0, 60, 120, 180, 240, 300, 360].map(getHueColor);

interface HueShadePickerProps {
  color: string;
  onChange: (color: string) => void;
}

export function HueShadePicker({
  color,
  onChange,
}: HueShadePickerProps): ReactElement {
  const { t } = useTranslation('branding');
  // A hex code is rounded, so deriving both sliders from it would make one move the other.
  const [pickedHsl, setPickedHsl] = useState(() => convertHexToHsl(color));
  const hsl =
    convertHslToHex(pickedHsl) === color ? pickedHsl : convertHexToHsl(color);

  function changeHsl(changes: Partial<HslColor>): void {
    const nextHsl = { ...hsl, ...changes };
    setPickedHsl(nextHsl);
    onChange(convertHslToHex(nextHsl));
  }

  return (
    <View>
      <ControlRow label={t('hue')}>
        <Slider
          accessibilityLabel={t('hue')}
          min={0}
          max={MAX_HUE}
          value={hsl.hue}
          trackColors={HUE_TRACK_COLORS}
          thumbColor={getHueColor(hsl.hue)}
          onChange={hue =>
            changeHsl({
              hue,
              saturation: Math.max(hsl.saturation, MIN_HUE_SATURATION),
            })
          }
        />
      </ControlRow>
      <ControlRow label={t('shade')}>
        <Slider
          accessibilityLabel={t('shade')}
          min={MIN_LIGHTNESS_PCT}
          max={MAX_LIGHTNESS_PCT}
          value={hsl.lightness * 100}
          trackColors={[MIN_LIGHTNESS_PCT, 50, MAX_LIGHTNESS_PCT].map(
            lightnessPct =>
              convertHslToHex({ ...hsl, lightness: lightnessPct / 100 }),
          )}
          thumbColor={color}
          onChange={lightnessPct =>
            changeHsl({ lightness: lightnessPct / 100 })
          }
        />
      </ControlRow>
    </View>
  );
}
