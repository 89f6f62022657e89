.dev-panel {
  display: flex;
  flex: 1;
  justify-content: safe center;
  gap: 32px;
  padding: 16px 24px;
  overflow-x: auto;
  background: #d9dee4;
  color: #2e2929;
  font: 14px/1.4 'Nunito-Regular';
}

.dev-panel iframe {
  flex: none;
  align-self: center;
  max-height: calc(100% - 16px);
  border: 8px solid #0d1b2a;
  border-radius: 32px;
  background: #fff;
  box-shadow: 0 12px 32px #0d1b2a40;
}

.dev-panel aside {
  display: flex;
  flex: none;
  flex-direction: column;
  justify-content: safe center;
  gap: 12px;
  width: 300px;
  overflow-y: auto;
}

.dev-panel h1 {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 0;
  font: 20px 'Poppins-SemiBold';
}

.dev-panel h2 {
  margin: 0;
  font: 14px 'Poppins-SemiBold';
}

.dev-panel section {
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fff;
}

.dev-panel p {
  margin: 0;
  overflow-wrap: anywhere;
}

.dev-panel small {
  display: block;
  color: #5e5e5e;
  font-size: 13px;
}

.dev-panel label,
.dev-panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.dev-panel input {
  width: 18px;
  height: 18px;
  accent-color: #006ec2;
}

.dev-panel select {
  padding: 4px;
  border: 1px solid #e3e3ed;
  border-radius: 6px;
  background: #f5f6fa;
  font: inherit;
}

.dev-panel button {
  flex: auto;
  padding: 8px;
  border: 1px solid #006ec2;
  border-radius: 8px;
  background: none;
  color: #006ec2;
  font: 13px 'Poppins-Medium';
  cursor: pointer;
}

.dev-panel button:hover {
  background: #e6f1fa;
}
