import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setUpDiary } from '../../../test/renderDiary';
import { CareSections } from './CareSections';

test('one tap on a contact dials the number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const contacts = [{ name: 'Priya', relation: 'Mother', phone: '+1 (202) 555-0142' }];
  const { wrapper } = await setUpDiary();
  render(<CareSections child={{ contacts, instructions: '', medications: [] }} />, { wrapper });

  fireEvent.press(await screen.findByRole('button', { name: /^Call Priya/ }));

  expect(openUrl).toHaveBeenCalledWith('tel:+12025550142');
});
