.shell {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  background: #ded8cf;
  color: #2a2a2a;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.phone {
  position: relative;
  flex: none;
  max-height: calc(100vh - 44px);
  overflow: hidden;
  border: 10px solid #12171a;
  border-radius: 52px;
  background: #12171a;
  box-shadow: 0 24px 60px #12313b44;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
/* The notch and the home indicator. */
.phone::before,
.phone::after {
  position: absolute;
  left: 35%;
  width: 30%;
  border-radius: 16px;
  content: '';
  pointer-events: none;
}
.phone::before {
  top: -16px;
  height: 36px;
  background: #12171a;
}
.phone::after {
  bottom: 6px;
  height: 5px;
  background: #808080;
}
.panel {
  display: grid;
  gap: 8px;
  width: 310px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
}
.panel h1 {
  margin: 0;
  font:
    600 22px Georgia,
    serif;
}
.panel h2 {
  margin: 0;
  font-size: 14px;
}
.panel p {
  margin: 0;
  color: #555;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.panel section {
  display: grid;
  gap: 6px;
  padding: 12px 14px;
  border-radius: 16px;
  background: #fff;
}
.panel label,
.panel .actions {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}
.panel :is(select, input) {
  padding: 4px 8px;
  border: 1px solid #cfc9c0;
  border-radius: 8px;
  background: none;
  font: inherit;
  accent-color: #0e7490;
}
.panel button {
  flex: 1;
  padding: 7px 8px;
  border: 0;
  border-radius: 10px;
  background: #e1f2f7;
  color: #0b6078;
  font: inherit;
  cursor: pointer;
}
.panel output:not(:empty) {
  flex: 1;
  font-weight: 600;
}
