.thread-card {
  display: flex;
  flex-direction: column;
  height: max(520px, 100dvh - 134px);
}

/* The reversed direction keeps the newest message in view. */
.thread {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding-bottom: 16px;
  overflow-y: auto;
}
.thread-date {
  font-weight: 600;
  text-align: center;
}

.message {
  display: flex;
  gap: 10px;
  align-items: end;
}
.message.own {
  justify-content: end;
}
.message-bubble {
  display: grid;
  gap: 6px;
  justify-items: start;
  max-width: min(560px, 84%);
  padding: 10px 14px 12px;
  border-radius: 18px 18px 18px 6px;
  background: var(--background);
}
.message.own .message-bubble {
  border-radius: 18px 18px 6px;
  background: color-mix(in srgb, var(--primary) 16%, white);
}
.message-bubble .thumbnail {
  width: 96px;
}
.message-reference {
  padding-inline: 12px;
  font-size: 0.875rem;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--dark-background);
  font-size: 0.8125rem;
  font-weight: 700;
}

.composer {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
.composer-actions {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 12px;
  align-items: end;
}
.composer [type='file'] {
  padding: 0;
  border: 0;
  box-shadow: none;
  color: var(--text-muted);
  font-size: 0.875rem;
}
.composer ::file-selector-button {
  height: var(--target-size);
  margin-right: 10px;
  padding-inline: 14px;
  border: 1.5px solid #d3d9e1;
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

@media (max-width: 820px) {
  .thread-card {
    height: auto;
  }
  .thread {
    flex: none;
    max-height: 380px;
  }
  .composer-actions {
    grid-template-columns: minmax(0, 1fr);
  }
}
