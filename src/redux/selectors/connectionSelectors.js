/** Returns the account that signed in last, also after it signed out, or null. */
export function selectAccount(state) {
  return state.connection.account;
}

export function selectWorkspace(state) {
  return state.connection.workspace;
}

export function selectIsCompiler(state) {
  return state.connection.workspace?.role === 'compiler';
}

export function selectHasSessionExpired(state) {
  return state.session.status === 'expired';
}

export function selectIsSignedIn(state) {
  return state.session.status === 'signedIn';
}

/** False while the token of a stored account is being read, so that no sign-in prompt flashes at launch. */
export function selectNeedsSignIn(state) {
  return !state.connection.account || ['signedOut', 'expired'].includes(state.session.status);
}
