import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { ServiceError } from '../../../../core/protocol/errors';
import { useForm } from '../useForm';

const schema = z.object({ name: z.string().trim().min(1), notes: z.string() });

function renderForm(onSubmit) {
  return renderHook(
    initialValues =>
      useForm({ schema, initialValues, submitErrorField: 'name', onSubmit }),
    { initialProps: { name: 'Outdoor', notes: '' } },
  );
}

const changeName = (result, name) =>
  act(() => result.current.bindField('name').onChange(name));

test('an invalid field blocks the submit, and shows its error only after it', async () => {
  const onSubmit = jest.fn();
  const { result } = renderForm(onSubmit);
  await changeName(result, ' ');
  expect(result.current.bindField('name').error).toBeUndefined();
  await act(result.current.submitForm);
  expect(result.current.bindField('name').error).toBe('Fill this in.');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('changedFields omits a field that sync changed during the edit', async () => {
  const onSubmit = jest.fn();
  const { result, rerender } = renderForm(onSubmit);
  await changeName(result, ' Indoor ');
  rerender({ name: 'Outdoor', notes: 'From another phone' });
  await act(result.current.submitForm);
  expect(onSubmit).toHaveBeenCalledWith(
    { name: 'Indoor', notes: '' },
    { name: 'Indoor' },
  );
});

test('a ServiceError appears under submitErrorField, and the values stay unsaved', async () => {
  const { result } = renderForm(
    jest.fn().mockRejectedValue(new ServiceError('offline', 'No network')),
  );
  await changeName(result, 'Indoor');
  await act(result.current.submitForm);
  expect(result.current.bindField('name')).toMatchObject({
    value: 'Indoor',
    error: expect.stringContaining('You are offline'),
  });
  expect(result.current.hasUnsavedChanges).toBe(true);
});
