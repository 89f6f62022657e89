import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '../../../components/buttons/Button';
import {showToast} from '../../../components/feedback/showToast';
import {deletePosition} from '../../../redux/slices/positionsSlice';

/** Deletes the renamed `positions` that were never used. Renders nothing if there are none. */
export function RemoveUnusedButton({positions}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const count = positions.length;

  function removePositions() {
    positions.forEach(({id}) => dispatch(deletePosition({id})));
    showToast(t('sync.pull.renamed.done', {count}));
  }

  return (
    count > 0 && (
      <Button variant="outlined" label={t('sync.pull.renamed.remove', {count})} onPress={removePositions} />
    )
  );
}
