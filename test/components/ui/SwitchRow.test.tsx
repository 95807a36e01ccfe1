import { render, screen } from '@testing-library/react-native';

import { SwitchRow } from '../../../src/components/ui/SwitchRow';

it('sets accessibilityLabel, because a native Switch ignores aria-label', async () => {
  await render(<SwitchRow title="Cashier" value onChange={() => {}} />);

  expect(screen.getByLabelText('Cashier')).toHaveProp('accessibilityLabel', 'Cashier');
});
