import { useState } from 'react';

import { testLogins } from '../testLogins';
import { Inbox } from './Inbox';

export function Workbench() {
  const [address, setAddress] = useState<string>(testLogins.student);

  return (
    <div className="workbench">
      <iframe className="phone" title="Jalon" src={window.location.href} />
      <aside>
        <h1>Jalon preview</h1>
        <h2>Test logins</h2>
        <p>Enter an address in the app, then read its code below.</p>
        <div className="logins">
          {Object.values(testLogins).map(login => (
            <button
              key={login}
              aria-pressed={login === address}
              onClick={() => setAddress(login)}
            >
              {login}
            </button>
          ))}
        </div>
        <h2>Dev inbox</h2>
        <label>
          Recipient
          <input
            type="email"
            value={address}
            onChange={event => setAddress(event.target.value)}
          />
        </label>
        <Inbox address={address.trim()} />
      </aside>
    </div>
  );
}
