import type { ReactElement } from 'react';
import properties from '../../../server/dev/seed/properties.json';
import { METERS_PER_LATITUDE_DEGREE } from '../../../src/adapters/mapRegion';
import type { PhoneSettings } from '../phoneControls';
import { OptionSelect } from './OptionSelect';

const OFF_SITE_DISTANCE_M = 400;

const POSITIONS = Object.fromEntries(
  properties.flatMap(({ name, lat, lng }) => [
    [`At ${name}`, { lat, lng }],
    [
      `${OFF_SITE_DISTANCE_M} m from ${name}`,
      { lat: lat + OFF_SITE_DISTANCE_M / METERS_PER_LATITUDE_DEGREE, lng },
    ],
  ]),
);

const PERMISSION_STATUSES = {
  Allowed: 'granted',
  'Not asked yet': 'undetermined',
  'Denied once': 'denied',
  Blocked: 'blocked',
} as const;

interface SettingsSectionsProps {
  settings: PhoneSettings;
  onChange: (changes: Partial<PhoneSettings>) => void;
}

export function SettingsSections({
  settings,
  onChange,
}: SettingsSectionsProps): ReactElement {
  function renderSetting<Name extends keyof PhoneSettings>(
    name: Name,
    label: string,
    options: Record<string, PhoneSettings[Name]>,
  ): ReactElement {
    return (
      <OptionSelect
        label={label}
        options={options}
        value={settings[name]}
        onChange={value => onChange({ [name]: value })}
      />
    );
  }

  return (
    <>
      <section>
        <h2>Location</h2>
        {renderSetting('coordinates', 'Position', POSITIONS)}
        {renderSetting('accuracyM', 'Accuracy', {
          'Good, ±6 m': 6,
          'Fair, ±45 m': 45,
          'Poor, ±150 m': 150,
        })}
        {renderSetting('locationErrorCode', 'GPS', {
          Working: null,
          'No signal': 'timeout',
          'Turned off': 'services_off',
        })}
        {renderSetting('locationPrecision', 'Precision', {
          Precise: 'precise',
          Approximate: 'approximate',
        })}
      </section>
      <section>
        <h2>Conditions</h2>
        {renderSetting('isOnline', 'Network', {
          Online: true,
          'Airplane mode': false,
        })}
        {renderSetting('cameraSubject', 'At the door', {
          Bin: 'bin',
          Nothing: 'empty',
          Mattress: 'mattress',
          'Loose bags': 'bags',
          Boxes: 'boxes',
        })}
        {renderSetting('languageTag', 'Language', {
          English: 'en-US',
          Español: 'es-US',
        })}
        {renderSetting('textScale', 'Text size', { Default: 1, Large: 1.3 })}
      </section>
      <section>
        <h2>Permissions</h2>
        {renderSetting('locationPermission', 'Location', PERMISSION_STATUSES)}
        {renderSetting('cameraPermission', 'Camera', PERMISSION_STATUSES)}
        {renderSetting(
          'notificationsPermission',
          'Notifications',
          PERMISSION_STATUSES,
        )}
        {renderSetting('promptResult', 'When asked', {
          Allow: 'granted',
          'Don’t allow': 'blocked',
        })}
      </section>
    </>
  );
}
