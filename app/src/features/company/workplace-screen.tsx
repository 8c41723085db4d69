import { useNavigation } from '@react-navigation/native';
import { companyRoutes, DEFAULT_RADIUS_M, workplaceTerms } from '@tam/core/company/contract';
import { pastedPoint, readCoordinates, spellCoordinates } from '@tam/core/company/coordinates';
import type { Point } from '@tam/core/check-ins/distance';
import type { Workplace } from '@tam/core/company/entities';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useParams } from '../../navigation/screens';
import { useMe } from '../../sync/context';
import { ConfirmButton } from '../../ui/confirm-button';
import { Empty } from '../../ui/empty';
import { NumberField } from '../../ui/fields/number-field';
import { TextField } from '../../ui/fields/text-field';
import { FormScreen } from '../../ui/form';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useForm } from '../../ui/use-form';
import { useAction, useSend } from '../../ui/use-write';
import { getChangedFields } from './changed-fields';
import { LocateButton } from './locate-button';
import { WorkplaceMap } from './workplace-map';

const { createWorkplace, updateWorkplace, deleteWorkplace } = companyRoutes;
const schema = workplaceTerms.pick({ name: true, radiusM: true }).extend({ point: pastedPoint });

function RemoveButton({ id, name, onRemoved }: Workplace & { onRemoved: () => void }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const isLast = useMe().workplaces.length === 1;
  const remove = useAction(async () => {
    await send(deleteWorkplace, { id }, `Remove the workplace ${name}`);
    onRemoved();
    navigation.goBack();
  });
  return (
    <ConfirmButton
      label="Remove workplace"
      question={`Remove ${name}?`}
      consequence={`${isLast ? 'Nobody can clock in until you add another.' : 'Check-ins made there will be out of range.'} Earlier check-ins stay as they are.`}
      confirmLabel="Remove"
      {...remove}
    />
  );
}

function WorkplaceForm({ workplace }: { workplace?: Workplace }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const { name = '', radiusM = DEFAULT_RADIUS_M } = workplace ?? {};
  const defaults = { name, radiusM, point: workplace ? spellCoordinates(workplace) : '' };
  // The field shows rounded coordinates, so an unchanged field must be compared with those.
  const [initialWorkplace] = useState(workplace && { ...workplace, ...readCoordinates(defaults.point) });
  const form = useForm(schema, defaults, async ({ point, ...rest }) => {
    const terms = { ...rest, ...point };
    if (initialWorkplace) {
      const patch = { id: initialWorkplace.id, ...getChangedFields(initialWorkplace, terms) };
      await send(updateWorkplace, patch, `Change the workplace ${terms.name}`);
    } else {
      await send(createWorkplace, terms, `Add the workplace ${terms.name}`);
    }
    navigation.goBack();
  });
  const place = (point: Point): void => form.set('point', spellCoordinates(point));

  return (
    <FormScreen title={workplace?.name ?? 'New workplace'} form={form} submitLabel="Save">
      <Section padded>
        <TextField
          label="Name"
          placeholder="Such as Main office"
          autoCapitalize="words"
          {...form.field('name')}
        />
        <TextField
          label="Coordinates or map link"
          placeholder="Such as 52.52, 13.405"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          {...form.field('point')}
        />
        <LocateButton onFound={place} />
        <WorkplaceMap
          point={readCoordinates(form.values.point)}
          radiusM={form.values.radiusM || 0}
          onPick={place}
        />
        <NumberField
          label="Allowed distance, in metres"
          hint="Indoors, a phone's position can be 50 m off."
          {...form.field('radiusM')}
        />
      </Section>
      {workplace && <RemoveButton {...workplace} onRemoved={form.skipDiscardPrompt} />}
    </FormScreen>
  );
}

export default function WorkplaceScreen(): ReactNode {
  const { id } = useParams<'Workplace'>();
  const workplace = useMe().workplaces.find((each) => each.id === id);
  if (workplace || id === 'new') return <WorkplaceForm key={id} workplace={workplace} />;
  return (
    <Screen title="Workplace">
      <Empty icon={MapPin} title="This workplace was removed" />
    </Screen>
  );
}
