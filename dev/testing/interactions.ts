import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Returns the first request that `getRequests` lists, once there is one. */
export function waitForRequest<Request>(
  getRequests: () => Request[],
): Promise<Request> {
  return waitFor(() => {
    const [request] = getRequests();
    if (!request) {
      throw new Error('getRequests returned no request');
    }
    return request;
  });
}
