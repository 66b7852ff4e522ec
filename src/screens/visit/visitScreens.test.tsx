import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Text } from '../../components/Text';
import { AppProviders } from '../../contexts/AppProviders';
import { MAX_NOTES_LENGTH } from '../../domain/model/place';
import { createUpsert } from '../../domain/model/records';
import { commitChanges } from '../../store/atlas/commitChanges';
import { selectVisits } from '../../store/visits/visitSelectors';
import { createTestStore } from '../../testing/createTestStore';
import { createPlace, createVisit } from '../../testing/factories';
import { EditVisitScreen } from './EditVisitScreen';
import { LogVisitScreen } from './LogVisitScreen';

const Stack = createNativeStackNavigator();
const place = createPlace();

function HomeScreen({ navigation, route }) {
  return <Text onPress={() => navigation.navigate(...route.params.target)}>Open</Text>;
}

async function openScreen(routeName: string, params: object, records = []) {
  const context = await createTestStore({ places: [place] });
  context.dispatch(commitChanges(records));
  context.adapters.clock.setNow(new Date('2027-01-11T12:00'));
  render(
    <AppProviders adapters={context.adapters} store={context.store}>
      <Stack.Navigator>
        <Stack.Screen
          name="Home"
          component={HomeScreen}
          initialParams={{ target: [routeName, params] }}
        />
        <Stack.Screen name="LogVisit" component={LogVisitScreen} />
        <Stack.Screen name="EditVisit" component={EditVisitScreen} />
        <Stack.Screen name="Compare">{() => <Text>Compare</Text>}</Stack.Screen>
      </Stack.Navigator>
    </AppProviders>,
  );
  const link = await screen.findByText('Open');
  await act(async () => fireEvent.press(link));
  return { ...context, getVisits: () => selectVisits(context.getState()) };
}

function pressButton(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function saveWithNote(note: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), note));
  await pressButton('Save visit');
}

it('saves the visit of a date plan as reviewed, on the day of the date', async () => {
  const plan = {
    id: 'plan',
    placeIds: [place.id],
    vibe: 'cozy',
    timeOfDay: 'evening',
    radiusKm: 5,
    plannedFor: new Date('2027-01-09T19:00').toISOString(),
    reminderAt: new Date('2027-01-10T10:00').toISOString(),
    reviewedAt: null,
  };
  const { getVisits } = await openScreen('LogVisit', { placeId: place.id, datePlanId: plan.id }, [
    createUpsert('datePlan', plan),
  ]);
  await saveWithNote('Lovely');
  await screen.findByText('Compare');
  expect(getVisits()).toMatchObject([{ date: '2027-01-09', note: 'Lovely', reviewed: true }]);
});

it('refuses a note over the limit with a message that names it', async () => {
  const { getVisits } = await openScreen('LogVisit', { placeId: place.id });
  await saveWithNote('a'.repeat(MAX_NOTES_LENGTH + 1));
  await screen.findByText('A note can have up to 10,000 characters.');
  expect(getVisits()).toEqual([]);
});

it('keeps the note for another attempt when the write fails', async () => {
  const { database, getVisits } = await openScreen('LogVisit', { placeId: place.id });
  jest.spyOn(database, 'transaction').mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
  await saveWithNote('Lovely');
  await screen.findByText(/^Couldn’t save/);

  await pressButton('Save visit');
  await screen.findByText('Compare');
  expect(getVisits()).toMatchObject([{ note: 'Lovely' }]);
});

it('saves an edited note to the same visit', async () => {
  const visit = createVisit({ placeId: place.id });
  const { getVisits } = await openScreen('EditVisit', { visitId: visit.id }, [
    createUpsert('visit', visit),
  ]);
  await saveWithNote('Lovely');
  expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen();
  expect(getVisits()).toEqual([{ ...visit, note: 'Lovely' }]);
});

it('restores a deleted visit with Undo', async () => {
  const visit = createVisit({ placeId: place.id });
  const { getVisits } = await openScreen('EditVisit', { visitId: visit.id }, [
    createUpsert('visit', visit),
  ]);
  await pressButton('Delete visit');
  expect(getVisits()).toEqual([]);
  await pressButton('Undo');
  expect(getVisits()).toEqual([visit]);
});
