import {listFigures} from './figures.js';
import {ShareMap} from './shareMap.js';
import {describeStatus} from './status.js';
import {subscribeToShare} from './subscribeToShare.js';

/** @import {ViewerUpdate} from '../../../contract/live' */

const STATUS_INTERVAL_MS = 1000;

/** Assigning unchanged text would make a screen reader repeat it. */
function setText(selector, text, parent = document) {
  const element = parent.querySelector(selector);
  if (element.textContent !== text) {
    element.textContent = text;
  }
}

/** @param {ViewerUpdate} update */
function renderFigures(update) {
  const template = document.querySelector('#figure');
  const elements = listFigures(update).map(({label, value, unit}) => {
    const element = template.content.cloneNode(true);
    setText('dt', label, element);
    setText('span', value, element);
    setText('small', unit, element);
    return element;
  });
  document.querySelector('#figures').replaceChildren(...elements);
}

function followShare() {
  const map = new ShareMap(document.querySelector('#map-card'));
  const statusTimer = setInterval(renderStatus, STATUS_INTERVAL_MS);
  const connection = {update: undefined, receivedAtMs: 0, isLost: false};

  function renderStatus() {
    const {state, title, message, age} = describeStatus(connection, Date.now());
    document.body.dataset.state = state;
    setText('#title', title);
    setText('#message', message);
    setText('#age', age);
  }

  subscribeToShare(`${location.pathname.replace(/\/$/, '')}/events`, {
    onUpdate(update) {
      Object.assign(connection, {
        update,
        receivedAtMs: Date.now(),
        isLost: false,
      });
      renderStatus();
      renderFigures(update);
      map.applyUpdate(update);
    },
    onDisconnect() {
      connection.isLost = true;
    },
    onEnd() {
      clearInterval(statusTimer);
      map.applyUpdate({isSnapshot: true, track: [], route: []});
      renderFigures({fields: []});
      document.body.dataset.state = 'ended';
    },
  });
}

if (document.body.dataset.state !== 'ended') {
  followShare();
}
