import {useMissingProfilePrompt} from '../../hooks/useMissingProfilePrompt';
import {Notice} from './Notice';

export function MissingProfileNotice() {
  const prompt = useMissingProfilePrompt();
  return prompt && <Notice tone="warning" {...prompt} />;
}
