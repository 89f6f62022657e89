import {useWindowDimensions, View} from 'react-native';
import Svg from 'react-native-svg';
import {
  PeopleDrawing,
  ProfileDrawing,
  RankingDrawing,
  RatingDrawing,
  ReportDrawing,
} from './evaluationDrawings';
import {Dot} from './shapes';
import {FilesDrawing, SuccessDrawing, WorkspaceDrawing} from './sharingDrawings';
import {ErrorDrawing, OfflineDrawing, SearchDrawing} from './statusDrawings';

const VIEW_BOX_WIDTH = 200;
const VIEW_BOX_HEIGHT = 160;

const DRAWINGS = {
  error: ErrorDrawing,
  files: FilesDrawing,
  offline: OfflineDrawing,
  people: PeopleDrawing,
  profile: ProfileDrawing,
  ranking: RankingDrawing,
  rating: RatingDrawing,
  report: ReportDrawing,
  search: SearchDrawing,
  success: SuccessDrawing,
  workspace: WorkspaceDrawing,
};

/** `name` is a key of DRAWINGS. `heightRatio` is the fraction of the window's height that it takes. */
export function Illustration({name, heightRatio = 0.19}) {
  const {height: windowHeight, fontScale} = useWindowDimensions();
  // Larger text needs the space more than the drawing does.
  const height = Math.round((windowHeight * heightRatio) / Math.max(fontScale, 1));
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Dot x={100} y={80} radius={78} color="blueTint" />
        <Drawing />
      </Svg>
    </View>
  );
}
