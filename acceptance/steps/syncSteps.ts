import { screen, waitFor } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { world } from '../support/World';

const BADGE_LABEL = /^\d+ changes? waiting to send$/;

export const syncSteps: StepDefinitions = ({ given, when, then }) => {
  given(/^the next response from "([^"]+)" is lost$/, (url: string) => world.lostResponseUrls.add(url));

  when('the phone goes offline', () => world.phone.network.setConnected(false));

  when('the phone goes online', () => world.phone.network.setConnected(true));

  then(/^the phone sends "([^"]+)" twice$/, (route: string) =>
    waitFor(() => expect(world.phone.network.listRequests(route)).toHaveLength(2)),
  );

  then(/^the pending badge shows (\d+)$/, async (count: string) => {
    expect(await screen.findByLabelText(BADGE_LABEL)).toHaveTextContent(count);
  });

  then('the pending badge clears', async () => {
    await waitFor(() => expect(screen.queryByLabelText(BADGE_LABEL)).not.toBeOnTheScreen());
    // A refused change also leaves the badge.
    expect(screen.queryByText(/not sent/)).not.toBeOnTheScreen();
  });
};
