import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { OverlayProvider } from '../src/components/overlays/OverlayProvider';
import { createI18n, type Language } from '../src/i18n';

/** Renders `element` with only the providers that shared components need. */
export function renderComponent(
  element: ReactElement,
  language: Language = 'en',
): RenderResult {
  const i18n = createI18n(language);
  return render(element, {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={i18n}>
        <OverlayProvider>{children}</OverlayProvider>
      </I18nextProvider>
    ),
  });
}
