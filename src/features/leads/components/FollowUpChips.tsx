import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../../shared/domain/dates';
import { formatWeekdayDate } from '../../../shared/i18n/formatDates';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { useServices } from '../../../shared/ports';
import { useToday } from '../../../shared/sync';
import { ChoiceChips } from '../../../shared/ui';
import { FOLLOW_UP_CHOICES } from '../domain/followUps';

interface FollowUpChipsProps {
  label: string;
  date: string | null;
  onChange(date: string | null): void;
}

export function FollowUpChips({ label, date, onChange }: FollowUpChipsProps): ReactNode {
  const { t } = useTranslation('leads');
  const { DatePicker } = useServices();
  const today = useToday();
  const picker = useDisclosure();
  const choices = [
    ...FOLLOW_UP_CHOICES.map(({ key, dayCount }) => ({
      value: key,
      label: t(`followUp.${key}`),
      date: addDays(today, dayCount),
    })),
    { value: 'none', label: t('followUp.none'), date: null },
  ];
  const selectedChoice = choices.find(choice => choice.date === date);
  const customLabel = date && !selectedChoice ? formatWeekdayDate(date) : t('followUp.custom');

  function selectChoice(value: string): void {
    const choice = choices.find(option => option.value === value);
    if (choice) {
      onChange(choice.date);
    } else {
      picker.open();
    }
  }

  function confirmCustomDate(customDate: string): void {
    picker.close();
    onChange(customDate);
  }

  return (
    <>
      <ChoiceChips
        label={label}
        options={[...choices, { value: 'custom', label: customLabel, trailingIcon: Calendar }]}
        value={selectedChoice?.value ?? 'custom'}
        onChange={selectChoice}
      />
      {picker.isOpen && (
        <DatePicker
          title={label}
          initialDate={date ?? today}
          onConfirm={confirmCustomDate}
          onCancel={picker.close}
        />
      )}
    </>
  );
}
