* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-direction: column;
  height: 100vh;
  margin: 0;
  background: #f4f5f7;
  color: #111827;
  font:
    15px/1.45 system-ui,
    sans-serif;
}
a {
  color: inherit;
  text-decoration: none;
}
h1 {
  margin: 0;
  font-size: 20px;
}
p {
  margin: 4px 0 0;
  color: #556070;
}

.top-bar {
  display: flex;
  align-items: center;
  gap: 24px;
  padding: 12px 20px;
  background: #0b0f14;
  color: #f2f5f8;
}
.top-bar a,
.button {
  display: inline-block;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  font: inherit;
  font-weight: 600;
}
.top-bar a[aria-current],
.button {
  background: #ffa13d;
  color: #0b0f14;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 420px;
  margin: auto;
  text-align: center;
}

.mailbox {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(200px, 340px) 1fr;
  min-height: 0;
}
.mail-list {
  overflow-y: auto;
  border-right: 1px solid #e3e7ec;
  background: #fff;
}
.mail-list a {
  display: grid;
  gap: 2px;
  padding: 12px 20px;
  border-bottom: 1px solid #e3e7ec;
  overflow-wrap: anywhere;
}
.mail-list a:hover {
  background: #f4f5f7;
}
.mail-list a[aria-current] {
  background: #fff4e8;
  box-shadow: inset 4px 0 #ffa13d;
}
.mail-list span,
.mail-list .refresh {
  color: #556070;
  font-size: 13px;
}

.mail {
  display: flex;
  flex-direction: column;
  min-width: 0;
}
.mail header {
  padding: 16px 24px;
  border-bottom: 1px solid #e3e7ec;
  background: #fff;
}
.mail iframe {
  flex: 1;
  border: 0;
}
.mail-parts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}
.mail-parts a {
  padding: 4px 12px;
  border: 1px solid #e3e7ec;
  border-radius: 12px;
  font-size: 13px;
}
.mail-parts a:hover {
  border-color: #ffa13d;
}

.sms {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 24px;
  width: min(100%, 960px);
  margin: 0 auto;
  padding: 24px;
}
.sms a {
  text-decoration: underline;
}
.sms form {
  flex: 1 1 260px;
}
.sms label {
  display: grid;
  gap: 4px;
  font-weight: 600;
}
.sms input {
  padding: 8px 12px;
  border: 1px solid #556070;
  border-radius: 12px;
  font: inherit;
  font-weight: 400;
}
.sms-list {
  display: grid;
  flex: 2 1 420px;
  gap: 12px;
}
.sms-card {
  display: grid;
  gap: 10px;
  padding: 16px 20px;
  border: 1px solid #e3e7ec;
  border-radius: 16px;
  background: #fff;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
.sms-card header {
  display: flex;
  justify-content: space-between;
}
