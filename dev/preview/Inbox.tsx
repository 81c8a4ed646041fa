import { QueryClient, useQuery } from '@tanstack/react-query';
import axios from 'axios';

interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}

const queryClient = new QueryClient();

async function fetchMessages(address: string): Promise<InboxMessage[]> {
  const response = await axios.get<InboxMessage[]>('/inbox/messages', {
    params: { to: address },
  });
  return response.data;
}

export function Inbox({ address }: { address: string }) {
  const { data: messages, isError } = useQuery(
    {
      queryKey: ['inbox', address],
      queryFn: () => fetchMessages(address),
      refetchInterval: 1500,
      retry: false,
    },
    queryClient,
  );

  if (isError) {
    return <p role="status">The dev server is not answering yet.</p>;
  }
  if (!messages?.length) {
    return <p role="status">No message for this address.</p>;
  }
  return messages.map((message, index) => (
    <article key={messages.length - index}>
      <h3>{message.subject}</h3>
      <p>{message.text}</p>
    </article>
  ));
}
