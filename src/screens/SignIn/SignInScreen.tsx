import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../components';
import type { AuthScreenProps } from '../../types/navigation';
import { SignInForm } from './components/SignInForm';
import { SignInHeader } from './components/SignInHeader';
import { styles } from './styles';

export function SignInScreen({
  navigation,
}: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    // The system scrolls only the focused field into view, and not the submit button.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom },
        ]}
      >
        <SignInHeader />
        <View style={styles.form}>
          <SignInForm
            onForgotPassword={email =>
              navigation.navigate('ForgotPassword', { email })
            }
          />
          <Text variant="caption" color="textMuted" align="center">
            {t('signIn.invitationHint')}
          </Text>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
