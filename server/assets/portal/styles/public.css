.public-header {
  display: flex;
  justify-content: center;
  padding: clamp(28px, 9vw, 96px) 20px 88px;
  border-radius: 0 0 24px 24px;
  background: linear-gradient(
    160deg,
    color-mix(in srgb, var(--primary) 24%, var(--dark-background)),
    var(--dark-background) 75%
  );
  color: var(--dark-text);
}

.public-main {
  width: min(100% - 32px, 460px);
  margin: -60px auto 40px;
}
.public-main > .card {
  padding: clamp(20px, 5vw, 32px);
  box-shadow: 0 12px 40px rgb(11 15 20 / 8%);
}
.public-main h1 {
  font-size: 1.5rem;
}
.public-main h1 + p {
  margin-top: 8px;
}
.public-main .button {
  min-height: 52px;
}
.public-main .text-link {
  justify-self: center;
}
