import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Popup, PopupBody } from '@/components/modals';
import { Divider, FieldError, IconTile, ListRow, RowCard } from '@/components/ui';
import { PassportRow, TravellerRow } from '@/features/travellers';
import { formatDate } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { spacing } from '@/theme';

import type { TravellerSelection } from '../hooks/useCheckoutSelection';

interface TravellersCardProps {
  selection: TravellerSelection;
  passportValidThrough: string | null;
}

export function TravellersCard({ selection, passportValidThrough }: TravellersCardProps) {
  const { t } = useTranslation('checkout');
  const { assignments, travellers, onAdd, onEdit } = selection;
  const [openSlotIndex, setOpenSlotIndex] = useState<number | null>(null);
  const hasUnassignedTraveller = travellers.length > assignments.filter(({ traveller }) => traveller).length;
  const { role } = assignments[0].slot;
  return (
    <RowCard
      title={
        role === 'adult'
          ? t('travellers.title', { count: assignments.length })
          : t(`travellers.roles.${role}`)
      }
    >
      {assignments.map(({ slot, traveller, problem }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {traveller ? (
            <TravellerRow traveller={traveller} onPress={() => setOpenSlotIndex(index)} />
          ) : (
            <ListRow
              leading={<IconTile icon={Plus} />}
              title={t('travellers.add')}
              titleColor="accent"
              subtitle={joinDetails(
                assignments.length > 1 && t(`travellers.roles.${slot.role}`),
                t('travellers.addHint'),
              )}
              onPress={() => (hasUnassignedTraveller ? setOpenSlotIndex(index) : onAdd(index))}
            />
          )}
          {traveller && passportValidThrough && (
            <PassportRow
              traveller={traveller}
              requiredUntil={passportValidThrough}
              onPress={() => onEdit(traveller.id)}
            />
          )}
          {traveller && problem !== undefined && (
            <View style={styles.problem}>
              <FieldError message={problem} />
            </View>
          )}
        </Fragment>
      ))}
      {openSlotIndex !== null && (
        <TravellerPopup
          selection={selection}
          slotIndex={openSlotIndex}
          onClose={() => setOpenSlotIndex(null)}
        />
      )}
    </RowCard>
  );
}

interface TravellerPopupProps {
  selection: TravellerSelection;
  slotIndex: number;
  onClose: () => void;
}

function TravellerPopup({ selection, slotIndex, onClose }: TravellerPopupProps) {
  const { t } = useTranslation(['checkout', 'travellers']);
  const current = selection.assignments[slotIndex].traveller;

  function closeAfter(action: () => void) {
    action();
    onClose();
  }

  return (
    <Popup isOpen title={t('travellers.choose')} onClose={onClose}>
      <PopupBody>
        {selection.travellers.map(traveller => (
          <ListRow
            key={traveller.id}
            leading={<IconTile icon={UserRound} />}
            title={`${traveller.firstName} ${traveller.lastName}`}
            subtitle={t('travellers:born', { date: formatDate(traveller.birthDate, 'withYear') })}
            selection={{ kind: 'radio', isSelected: traveller.id === current?.id }}
            onPress={() => closeAfter(() => selection.onChoose(slotIndex, traveller.id))}
          />
        ))}
        <Divider />
        {current && (
          <ListRow
            leading={<IconTile icon={Pencil} tone="neutral" />}
            title={t('travellers.edit', { name: current.firstName })}
            onPress={() => closeAfter(() => selection.onEdit(current.id))}
          />
        )}
        <ListRow
          leading={<IconTile icon={Plus} tone="neutral" />}
          title={t('travellers.add')}
          onPress={() => closeAfter(() => selection.onAdd(slotIndex))}
        />
      </PopupBody>
    </Popup>
  );
}

const styles = StyleSheet.create({ problem: { paddingBottom: spacing.sm } });
