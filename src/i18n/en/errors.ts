/** User-facing wording by error `code`. Values take no interpolation variables. */
export const errors = {
  network_error: "Can't reach the server. Check your signal and try again.",
  timeout: 'The server took too long to answer. Try again.',
  unknown: 'Something went wrong. Try again.',
};
