import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { showErrorToast } from '../../components/Toast';
import { useAuthorName } from '../../hooks/useCircles';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { buildDayText } from './buildDayText';

/** Goes to a day by its date, or shares the day on show. */
export function DaySheet({ child, day, isToday, records, onOpenDay, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const getAuthorName = useAuthorName();
  const { DateTimePicker, share } = useAdapters();
  const title = format.formatLongDay(day.start);

  const shareDay = () => {
    const context = { t, format, getAuthorName, now };
    share
      .shareText(buildDayText({ childName: child.name, day, records }, context))
      .catch((error) => showErrorToast(t, error));
    onClose();
  };
  const returnToToday = () => {
    onOpenDay(now);
    onClose();
  };

  return (
    <Sheet label={title} onClose={onClose}>
      <Heading variant="sheetTitle" title={title} leading={<IconTile icon="calendar-outline" />} />
      <Row
        title={t('today.day.goTo')}
        control={
          <DateTimePicker
            mode="date"
            value={new Date(day.start)}
            maximumDate={new Date(now)}
            label={format.formatDate(day.start)}
            accessibilityLabel={t('today.day.goTo')}
            onChange={(date) => onOpenDay(date.getTime())}
          />
        }
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('today.day.share')}
        disabled={!records}
        onPress={shareDay}
      />
      {!isToday && (
        <Button variant="secondary" label={t('today.day.backToToday')} onPress={returnToToday} />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
