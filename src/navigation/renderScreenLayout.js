import {SheetProvider} from '../providers/SheetProvider';

/** Gives each screen its own sheet, so that sheet content can use that screen's route and navigation. */
export function renderScreenLayout({children}) {
  return <SheetProvider>{children}</SheetProvider>;
}
