import {FacetEditorScreen} from '../../screens/profiler/facets/FacetEditorScreen';
import {ReassignPeopleScreen} from '../../screens/profiler/positions/ReassignPeopleScreen';
import {PositionProfileScreen} from '../../screens/profiler/profile/PositionProfileScreen';
import {ROUTES} from '../routeNames';

export const PROFILER_SCREENS = {
  [ROUTES.POSITION_PROFILE]: PositionProfileScreen,
  [ROUTES.FACET_EDITOR]: FacetEditorScreen,
  [ROUTES.REASSIGN_PEOPLE]: ReassignPeopleScreen,
};
