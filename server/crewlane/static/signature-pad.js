// The signing page's pad. It fills the form's hidden fields, and sends no request itself.

const form = document.getElementById('signature-form');
const { method: methodInput, path: pathInput, signerName: nameInput } = form.elements;
const pad = document.getElementById('pad');
const padError = document.getElementById('pad-error');
const typedSignature = document.getElementById('typed-signature');
const methodButton = document.getElementById('method-button');
const clearButton = document.getElementById('clear-button');

function setPath(path) {
  pathInput.value = path;
  pad.firstElementChild.setAttribute('d', path);
}

function setMethod(method) {
  const isDrawn = method === 'drawn';
  methodInput.value = method;
  pad.toggleAttribute('hidden', !isDrawn);
  clearButton.hidden = !isDrawn;
  typedSignature.hidden = isDrawn;
  typedSignature.textContent = nameInput.value;
  methodButton.textContent = isDrawn ? 'Type instead' : 'Draw instead';
  document.getElementById('pad-label').textContent = isDrawn
    ? 'Draw your signature'
    : 'Your signature';
}

/** Returns "x y" in the pad's coordinates, which do not depend on its size on screen. */
function formatPoint({ clientX, clientY }) {
  const bounds = pad.getBoundingClientRect();
  const { width, height } = pad.viewBox.baseVal;
  const scaleFraction = (fraction, length) =>
    Math.round(Math.min(Math.max(fraction, 0), 1) * length);
  const x = scaleFraction((clientX - bounds.left) / bounds.width, width);
  const y = scaleFraction((clientY - bounds.top) / bounds.height, height);
  return `${x} ${y}`;
}

pad.addEventListener('pointerdown', (event) => {
  if (event.isPrimary && event.button === 0) {
    event.preventDefault();
    pad.setPointerCapture(event.pointerId);
    padError.textContent = '';
    setPath(`${pathInput.value}M${formatPoint(event)}L${formatPoint(event)}`);
  }
});

pad.addEventListener('pointermove', (event) => {
  if (event.isPrimary && pad.hasPointerCapture(event.pointerId)) {
    setPath(`${pathInput.value}L${formatPoint(event)}`);
  }
});

nameInput.addEventListener('input', () => {
  typedSignature.textContent = nameInput.value;
});

methodButton.addEventListener('click', () => {
  padError.textContent = '';
  setMethod(methodInput.value === 'drawn' ? 'typed' : 'drawn');
});

clearButton.addEventListener('click', () => setPath(''));

form.addEventListener('submit', (event) => {
  if (methodInput.value === 'drawn' && pathInput.value === '') {
    event.preventDefault();
    padError.textContent = 'Draw your signature in the box.';
  }
});

setPath(pathInput.value);
setMethod(methodInput.dataset.initial);
document.getElementById('signature-field').hidden = false;
if (padError.textContent) {
  padError.scrollIntoView({ block: 'center' });
}
