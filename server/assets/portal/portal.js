/* global document, window */

const connectionToast = document.getElementById('connection-toast');
const saveErrorToast = document.getElementById('save-error-toast');

function listRowCheckboxes() {
  return [...document.querySelectorAll('.row-selector input')];
}

/** Makes "Select all" reflect the rows, which a live refresh can add or remove. */
function updateSelectAllCheckbox() {
  const selectAllCheckbox = document.getElementById('select-all');
  if (selectAllCheckbox) {
    const checkboxes = listRowCheckboxes();
    const checkedCount = checkboxes.filter(checkbox => checkbox.checked).length;
    selectAllCheckbox.checked = checkedCount === checkboxes.length;
    selectAllCheckbox.indeterminate =
      checkedCount > 0 && checkedCount < checkboxes.length;
  }
}

document.addEventListener('change', ({ target }) => {
  if (target.id === 'select-all') {
    for (const checkbox of listRowCheckboxes()) {
      checkbox.checked = target.checked;
    }
  }
  updateSelectAllCheckbox();
});

document.addEventListener('htmx:after:swap', updateSelectAllCheckbox);

document.addEventListener('htmx:finally:request', ({ detail }) => {
  const { request, response } = detail.ctx;
  const toast = request.method === 'POST' ? saveErrorToast : connectionToast;
  toast.hidden = Boolean(response?.raw.ok);
});

// The server checks these limits too, but only after the whole upload.
document.addEventListener('change', ({ target }) => {
  if (target.type === 'file') {
    const { maxCount, maxBytes, limitMessage } = target.dataset;
    const files = [...target.files];
    const isOverLimit =
      files.length > Number(maxCount) ||
      files.some(file => file.size > Number(maxBytes));
    target.setCustomValidity(isOverLimit ? limitMessage : '');
    target.reportValidity();
  }
});

let submittedForm = null;

document.addEventListener('submit', ({ target }) => {
  submittedForm = target;
});

// Asks before a navigation discards typed text.
window.addEventListener('beforeunload', event => {
  const hasUnsavedText = [...document.querySelectorAll('textarea')].some(
    ({ form, value, defaultValue }) =>
      form !== submittedForm && value !== defaultValue,
  );
  if (hasUnsavedText) {
    event.preventDefault();
  }
});
