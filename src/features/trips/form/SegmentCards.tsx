import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconTile, Row, Text, TextButton } from '@/components/ui';

import { KIND_STYLES } from '../components/kindStyles';
import type { SegmentKind } from '../segments';
import { buildSegmentValues, type BookingFormValues } from './bookingForm';
import { FlightFields } from './FlightFields';
import { StayFields } from './StayFields';

const MAX_FLIGHT_COUNT = 16;

export function SegmentCards({ kind, suggestedDate }: { kind: SegmentKind; suggestedDate?: string }) {
  const { t } = useTranslation('trips');
  const { control, getValues } = useFormContext<BookingFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: kind });

  function addFlight() {
    const lastFlight = getValues(`flight.${fields.length - 1}`);
    append(buildSegmentValues('flight', { startLocation: lastFlight.endLocation }));
  }

  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id}>
          <Column gap="md">
            {fields.length > 1 && (
              <Row gap="md">
                <IconTile {...KIND_STYLES[kind]} />
                <Column fill>
                  <Text variant="title" role="heading">
                    {t('form.segmentTitle', { kind: t(`kinds.${kind}`), position: index + 1 })}
                  </Text>
                </Column>
                <TextButton color="danger" label={t('form.remove')} onPress={() => remove(index)} />
              </Row>
            )}
            {kind === 'flight' ? (
              <FlightFields
                index={index}
                suggestedDate={index > 0 ? getValues(`flight.${index - 1}.endDate`) : suggestedDate}
              />
            ) : (
              <StayFields kind={kind} index={index} suggestedDate={suggestedDate} />
            )}
          </Column>
        </Card>
      ))}
      {kind === 'flight' && fields.length < MAX_FLIGHT_COUNT && (
        <Button
          size="medium"
          variant="secondary"
          icon={Plus}
          label={t('form.addFlight')}
          onPress={addFlight}
        />
      )}
    </>
  );
}
