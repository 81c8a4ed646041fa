import { zodResolver } from '@hookform/resolvers/zod';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createMessage } from '../../i18n';
import { FormTextField } from './FormFields';

const schema = z.object({
  title: z
    .string()
    .max(3, createMessage('common:validation.tooLong', { max: 3 })),
});

function TitleForm() {
  const { control } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { title: '' },
    mode: 'onChange',
  });
  return (
    <FormTextField control={control} name="title" label="Titre" maxLength={3} />
  );
}

test('a schema message is translated with its values', async () => {
  render(<TitleForm />);
  fireEvent.changeText(screen.getByLabelText('Titre'), 'abcd');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Au plus 3 caractères.',
  );
});

test('the counter counts code points', async () => {
  render(<TitleForm />);
  fireEvent.changeText(screen.getByLabelText('Titre'), '😀😀😀😀');
  await screen.findByRole('alert');
  expect(screen.getByText('4 / 3')).toBeOnTheScreen();
});
