export function retryStorageWrite() {
  return (_dispatch, _getState, {retryWrite}) => retryWrite();
}
