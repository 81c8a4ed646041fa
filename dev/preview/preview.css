html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* A phone draws neither a permanent scrollbar nor a focus ring in a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Gives an iPhone's insets to the element that measures the safe area. */
body > [style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}

.workbench {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  min-height: 0;
  padding: 16px;
  background: #f5f3ea;
  color: #16150f;
  font:
    15px/1.45 Metropolis-Regular,
    sans-serif;

  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 20px);
    border: 10px solid #16150f;
    border-radius: 54px;
    background: #fff;
  }

  aside {
    width: 320px;
    height: min(844px, 100%);
    overflow-y: auto;
  }

  h1,
  h2,
  h3 {
    margin: 24px 0 8px;
    font-family: Metropolis-Bold, sans-serif;
  }

  h2 {
    font-size: 18px;
  }

  h3 {
    margin: 0;
    font-size: 15px;
  }

  p {
    margin: 8px 0;
    color: #5c5849;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }

  .logins {
    display: grid;
    gap: 8px;
  }

  button,
  input,
  article {
    box-sizing: border-box;
    width: 100%;
    padding: 12px 16px;
    border: 1px solid #e9e5d6;
    border-radius: 14px;
    background: #fff;
    color: inherit;
    font: inherit;
    text-align: left;
  }

  button[aria-pressed='true'] {
    background: #ffce1f;
  }

  input:focus {
    border-color: #16150f;
  }

  article {
    margin-top: 8px;
  }
}
