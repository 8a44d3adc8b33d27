import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../../adapters/DependenciesProvider';
import {
  Card,
  CompanyLogo,
  CompanyLogoContext,
  IconButton,
  ListRow,
  Row,
  useToast,
} from '../../../components';
import { BYTES_PER_MEGABYTE, MAX_LOGO_BYTES } from '../../../domain';
import type { LogoChange } from '../../../services/companyQueries';
import { styles } from '../styles';

const maxMegabytes = MAX_LOGO_BYTES / BYTES_PER_MEGABYTE;

export function LogoCard({
  onChange,
}: {
  onChange: (logo: LogoChange) => void;
}): ReactElement {
  const { t } = useTranslation('branding', { keyPrefix: 'logo' });
  const { filePicker } = useDependencies();
  const { showToast, showErrorToast } = useToast();
  const hasLogo = useContext(CompanyLogoContext) !== null;

  async function pickLogo(): Promise<void> {
    const file = await filePicker.pickLogo();
    if (file === null) {
      return;
    }
    if (file.sizeBytes !== null && file.sizeBytes > MAX_LOGO_BYTES) {
      showToast(t('tooLarge', { maxMegabytes }), 'error');
    } else {
      onChange(file);
    }
  }

  return (
    <Card dense>
      <Row>
        <ListRow
          icon={hasLogo ? undefined : 'image'}
          leading={<CompanyLogo size={40} />}
          title={t(hasLogo ? 'replace' : 'add')}
          subtitle={t('hint', { maxMegabytes })}
          trailing={hasLogo ? null : undefined}
          onPress={() => pickLogo().catch(showErrorToast)}
          style={styles.fill}
        />
        {hasLogo && (
          <IconButton
            icon="trash-outline"
            color="error"
            accessibilityLabel={t('remove')}
            onPress={() => onChange('removed')}
          />
        )}
      </Row>
    </Card>
  );
}
