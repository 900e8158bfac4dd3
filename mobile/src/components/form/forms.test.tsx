import { zodResolver } from '@hookform/resolvers/zod';
import { expect, jest, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { field } from '@sternlight/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import {
  DateField,
  DateTimeField,
  FormScreen,
  NumberField,
  Overlays,
  Screen,
  TagsField,
  TextField,
} from '..';
import { ThemeProvider } from '../../theme';

const schema = z.object({
  title: field.label,
  hours: field.optional(field.number(0, 99_999)),
  expiresAt: field.optional(field.date),
  at: field.instant,
  tags: field.list(field.label, 5),
  count: field.whole(0, 9),
});
const stored = {
  title: 'Oil change',
  hours: null,
  expiresAt: null,
  at: '2027-07-01T22:30:00.000Z',
  tags: [],
  count: 1,
};
const Stack = createNativeStackNavigator();
const Tasks = () => <Screen title="Tasks" />;

async function openForm(defaultValues = stored) {
  const save = jest.fn(async () => undefined);
  function Edit({ navigation }) {
    const form = useForm({
      resolver: zodResolver(schema),
      defaultValues,
    });
    const { control } = form;
    const onSubmit = (task) => save(task).then(() => navigation.goBack());
    return (
      <FormScreen title="Edit task" form={form} onSubmit={onSubmit}>
        <TextField control={control} name="title" label="Title" />
        <NumberField control={control} name="hours" label="Hours" />
        <DateField control={control} name="expiresAt" label="Expires" />
        <DateTimeField control={control} name="at" label="When" offset={120} />
        <TagsField control={control} name="tags" label="Tags" />
      </FormScreen>
    );
  }
  render(
    <ThemeProvider appearance="light">
      <NavigationContainer initialState={{ routes: [{ name: 'Tasks' }, { name: 'Edit' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tasks" component={Tasks} />
          <Stack.Screen name="Edit" component={Edit} />
        </Stack.Navigator>
      </NavigationContainer>
      <Overlays />
    </ThemeProvider>,
  );
  await screen.findByText('Edit task');
  return save;
}

const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const tap = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a double tap saves once, and the screen leaves without a question', async () => {
  const save = await openForm();
  let finish;
  save.mockReturnValue(new Promise((resolve) => (finish = resolve)));
  await type('Title', 'Impeller');
  await tap('Save');
  await tap('Save');
  await act(async () => finish());
  expect(save).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Edit task')).toBeNull();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('hours typed with a decimal comma keep their decimals', async () => {
  const save = await openForm();
  await type('Hours', '1230,5');
  await tap('Save');
  expect(save).toHaveBeenCalledWith({ ...stored, hours: 1230.5 });
});

test.each([
  ['Hours', '1,230', 'This could be two numbers. Write 1230 or 1.23.'],
  ['Expires', '31 Feb 2027', 'Enter a real date, like 14 Feb 2027.'],
  ['When, time', '25:00', 'Enter a time like 09:30.'],
])('%s typed as %s is kept on screen and not saved', async (label, text, message) => {
  const save = await openForm();
  await type(label, text);
  await tap('Save');
  expect(screen.getByText(message)).toBeTruthy();
  expect(screen.getByDisplayValue(text)).toBeTruthy();
  expect(save).not.toHaveBeenCalled();
});

test('a time is shown and typed by the ship’s clock, and a date passes through no zone', async () => {
  const save = await openForm({ ...stored, expiresAt: '2027-02-14' });
  for (const shown of ['14 Feb 2027', '2 Jul 2027', '00:30']) {
    expect(screen.getByDisplayValue(shown)).toBeTruthy();
  }
  await type('When, time', '0115');
  await type('Expires', '1 march 2027');
  await tap('Save');
  expect(save).toHaveBeenCalledWith({
    ...stored,
    at: '2027-07-01T23:15:00.000Z',
    expiresAt: '2027-03-01',
  });
});

test('a tag that was typed but not added is saved too', async () => {
  const save = await openForm({ ...stored, tags: ['deck'] });
  await type('Tags', 'engine room');
  await tap('Save');
  expect(save).toHaveBeenCalledWith({ ...stored, tags: ['deck', 'engine room'] });
});

test('a failed save is shown, and the form asks before it is thrown away', async () => {
  const save = await openForm();
  save.mockRejectedValue(new Error('The database is locked.'));
  await type('Title', 'Impeller');
  await tap('Save');
  expect(screen.getByText('The database is locked.')).toBeTruthy();

  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Impeller')).toBeTruthy();

  await tap('Back');
  await tap('Discard');
  expect(screen.queryByText('Edit task')).toBeNull();
});

test('an untouched form is left without a question, though a field has no default', async () => {
  await openForm({ title: 'Oil change' });
  await tap('Back');
  expect(screen.queryByText('Edit task')).toBeNull();
});

test('each problem of a refused save is shown once, with or without a field', async () => {
  const save = await openForm();
  const problems = [
    { field: 'title', message: 'That title is taken.' },
    { field: 'vesselId', message: 'The vessel is archived.' },
  ];
  save.mockRejectedValue(Object.assign(new Error('Refused'), { problems }));
  await tap('Save');
  for (const { message } of problems) expect(screen.getAllByText(message)).toHaveLength(1);
});

test('an error in a value that has no field is still shown', async () => {
  await openForm({ ...stored, count: 10 });
  await tap('Save');
  expect(screen.getByText('Enter 9 or less.')).toBeTruthy();
});
