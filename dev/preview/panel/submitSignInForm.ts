const POLL_INTERVAL_MS = 100;
const FORM_TIMEOUT_MS = 4000;

const waitForNextPoll = () =>
  new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));

/** Types the credentials into the app's sign-in form. Does nothing when the app is already signed in. */
export async function submitSignInForm(
  phoneDocument: Document,
  { email, password }: { email: string; password: string },
): Promise<void> {
  for (
    let elapsedMs = 0;
    elapsedMs < FORM_TIMEOUT_MS;
    elapsedMs += POLL_INTERVAL_MS
  ) {
    const [emailInput, passwordInput] = phoneDocument.querySelectorAll('input');
    if (emailInput && passwordInput?.type === 'password') {
      setInputValue(emailInput, email);
      setInputValue(passwordInput, password);
      await waitForNextPoll();
      passwordInput.dispatchEvent(
        new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
      );
      return;
    }
    await waitForNextPoll();
  }
}

function setInputValue(input: HTMLInputElement, value: string): void {
  // React ignores an input event after a direct assignment to `value`, so call the prototype's setter.
  Reflect.set(HTMLInputElement.prototype, 'value', value, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}
