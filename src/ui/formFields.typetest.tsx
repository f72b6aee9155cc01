// Only `tsc` reads this file. It fails if a wrong name or option ever compiles.
import { formFields } from './formFields';

const { FormInput, FormSelect } = formFields<{ model: string; type: 'kettle'; finished: boolean }>();

export const cases = [
  <FormInput key="right" name="model" label="" />,
  // @ts-expect-error A misspelled name.
  <FormInput key="misspelled" name="modle" label="" />,
  // @ts-expect-error A field that holds no text.
  <FormInput key="not text" name="finished" label="" />,
  // @ts-expect-error An option that the field cannot hold.
  <FormSelect key="option" name="type" label="" options={[{ value: 'pot', label: '' }]} />,
];
