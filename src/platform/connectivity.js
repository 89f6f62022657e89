import NetInfo from '@react-native-community/netinfo';

/** Calls `listener(isOnline)` with the current value and at each change. Returns the unsubscribe function. */
function addListener(listener) {
  let reportedIsOnline = null;
  return NetInfo.addEventListener(({isConnected}) => {
    // isConnected is null while the state is unknown, when a request is still worth trying.
    const isOnline = isConnected !== false;
    // NetInfo also reports changes of signal strength and network type.
    if (isOnline !== reportedIsOnline) {
      reportedIsOnline = isOnline;
      listener(isOnline);
    }
  });
}

export function createConnectivity() {
  // NetInfo probes a Google URL by default. `configure` drops listeners, so it precedes every subscription.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {subscribe: addListener};
}
