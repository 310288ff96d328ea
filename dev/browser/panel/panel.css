#panel {
  font: 13px/18px Inter-Regular, sans-serif;

  h1,
  h2 {
    margin: 0;
    font: 15px/20px Inter-SemiBold, sans-serif;
  }

  h1 {
    font-size: 20px;
    line-height: 28px;
  }

  p {
    margin: 0;
    color: light-dark(#5c5c62, #a8a8ae);
  }

  section {
    display: grid;
    gap: 8px;
    margin-top: 12px;
    padding: 12px 16px;
    border-radius: 12px;
    background: light-dark(#fff, #1c1c1e);
  }

  label,
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
  }

  label {
    justify-content: space-between;
  }

  button,
  select,
  input {
    padding: 4px 10px;
    border: 1px solid light-dark(#c9c9ce, #4a4a4e);
    border-radius: 8px;
    background: light-dark(#f5f5f5, #2a2a2c);
    font: inherit;
    accent-color: #e4760f;
  }

  button {
    cursor: pointer;
    text-align: left;
  }
}
