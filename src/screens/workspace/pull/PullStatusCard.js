import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {IconDisc} from '../../../components/cards/IconDisc';
import {StatusChip} from '../../../components/chips/StatusChip';
import {Notice} from '../../../components/feedback/Notice';
import {Column} from '../../../components/layout/Column';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {selectHasStandards} from '../../../redux/selectors/standardsSelectors';
import {selectIsPullPending, selectNotice} from '../../../redux/selectors/syncSelectors';
import {PULL_ID} from '../../../redux/slices/syncRecords';
import {useLastPullText} from './useLastPullText';

const STATUS_DISCS = {
  pending: {icon: 'cloud-download-outline', accent: 'orange'},
  failed: {icon: 'alert-outline', accent: 'pink'},
  current: {icon: 'check', accent: 'green'},
};

function selectPullStatus(state) {
  if (selectIsPullPending(state)) {
    return 'pending';
  }
  return selectNotice(state, PULL_ID) ? 'failed' : 'current';
}

export function PullStatusCard({workspace}) {
  const {t} = useTranslation();
  const status = useSelector(selectPullStatus);
  const notice = useSelector(state => selectNotice(state, PULL_ID));
  const hasStandards = useSelector(selectHasStandards);
  const lastPullText = useLastPullText(workspace);

  return (
    <Column>
      <RowGroup>
        <ListRow
          leading={<IconDisc {...STATUS_DISCS[status]} />}
          title={t(`sync.pull.status.${status}`)}
          subtitle={lastPullText}
          chip={status === 'pending' && <StatusChip status="pending" />}
        />
        {workspace.currentPeriodLabel && (
          <ListRow
            leading={<IconDisc icon="calendar-outline" />}
            title={t('sync.currentPeriod')}
            subtitle={workspace.currentPeriodLabel}
          />
        )}
      </RowGroup>
      {notice && <Notice tone="error" message={t(`apiErrors.${notice.errorCode}`)} />}
      {status === 'current' && !hasStandards && <Notice message={t('sync.pull.nothingPublished')} />}
    </Column>
  );
}
