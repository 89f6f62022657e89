import {CardSegment} from './CardSegment';
import {ScreenList} from './ScreenList';

/** A ScreenList that shows `renderRow(item)` for each item of `data` as the rows of one card. */
export function CardList({data, renderRow, ...listProps}) {
  function renderItem({item, index}) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === data.length - 1}>
        {renderRow(item)}
      </CardSegment>
    );
  }

  return <ScreenList data={data} renderItem={renderItem} {...listProps} />;
}
