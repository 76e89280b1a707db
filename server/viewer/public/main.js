import {listFigures, MISSING_VALUE_TEXT} from './figures.js';
import {getElement} from './getElement.js';
import {ShareMap} from './shareMap.js';
import {describeStatus} from './status.js';
import {subscribeToShare} from './subscribeToShare.js';

/** @import {Connection} from './status.js' */

const STATUS_INTERVAL_MS = 1000;

/**
 * Assigning unchanged text would make a screen reader repeat it.
 *
 * @type {(selector: string, text: string, parent?: ParentNode) => void}
 */
function setText(selector, text, parent) {
  const element = getElement(selector, parent);
  if (element.textContent !== text) {
    element.textContent = text;
  }
}

/** @param {ReturnType<typeof listFigures>} figures */
function renderFigures(figures) {
  const template = /** @type {HTMLTemplateElement} */ (getElement('#figure'));
  const elements = figures.map(({label, value, unit}) => {
    const element = document.importNode(template.content, true);
    setText('dt', label, element);
    setText('span', value, element);
    setText('small', unit, element);
    getElement('dd', element).classList.toggle(
      'missing',
      value === MISSING_VALUE_TEXT,
    );
    return element;
  });
  getElement('#figures').replaceChildren(...elements);
}

function followShare() {
  const map = new ShareMap(getElement('#map-card'));
  const statusTimer = setInterval(renderStatus, STATUS_INTERVAL_MS);
  /** @type {Connection} */
  const connection = {receivedAtMs: 0, isLost: false};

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
      renderFigures(listFigures(update));
      map.applyUpdate(update);
    },
    onDisconnect() {
      connection.isLost = true;
    },
    onEnd() {
      clearInterval(statusTimer);
      map.applyUpdate({isSnapshot: true, track: [], route: []});
      renderFigures([]);
      document.body.dataset.state = 'ended';
    },
  });
}

if (document.body.dataset.state !== 'ended') {
  followShare();
}
