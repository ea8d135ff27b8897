* {
  box-sizing: border-box;
}
body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 56px;
  min-height: 100vh;
  margin: 0;
  color: #f4f9f9;
  font:
    15px/1.5 system-ui,
    sans-serif;
  background: radial-gradient(70% 80% at 35% 40%, #12865f, transparent), #0a241c;
}
#phone {
  --radius: 48px;
  position: relative;
  flex: none;
  margin-block: calc((var(--height) + 24px) * (var(--scale) - 1) / 2);
  padding: 12px;
  border-radius: calc(var(--radius) + 12px);
  background: #0b0f0e;
  box-shadow:
    inset 0 0 0 2px #45524d,
    0 32px 80px #0009;
  scale: var(--scale);
}
#phone[data-screen='small'] {
  --radius: 16px;
}
#app {
  display: block;
  width: var(--width);
  height: var(--height);
  border: 0;
  border-radius: var(--radius);
  background: #f3f8f8;
}
.camera-cutout,
.home-indicator {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
.camera-cutout {
  top: 22px;
  width: 104px;
  height: 28px;
  background: #0b0f0e;
}
.home-indicator {
  bottom: 20px;
  width: 134px;
  height: 5px;
  background: #7a8a84;
}
[data-screen='small'] > div {
  display: none;
}
aside {
  width: 310px;
  padding-block: 24px;
}
h1 {
  margin: 0;
  font-size: 40px;
  font-weight: 800;
  letter-spacing: -1px;
}
h2 {
  margin: 0;
  font-size: 13px;
  color: #aaeacb;
}
p {
  margin: 4px 0 24px;
  color: #d5f5e4;
}
a[href] {
  color: #ffc21a;
}
#controls,
#action {
  padding: 4px 16px;
  border-radius: 20px;
  background: #071812a6;
}
#action {
  margin-top: 12px;
  padding-block: 12px;
}
#action a {
  display: block;
  max-height: 220px;
  overflow: auto;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 50px;
  cursor: pointer;
}
label + label {
  border-top: 1px solid #ffffff17;
}
select {
  width: 164px;
  padding: 7px 8px;
  border: 0;
  border-radius: 10px;
  background: #1f3d31;
  color: inherit;
  font: inherit;
  font-size: 14px;
}
input[role='switch'] {
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  appearance: none;
  cursor: pointer;
  background: radial-gradient(circle, #fff 10px, transparent 10.5px) left / 26px no-repeat #3d5a4e;
  transition: background 150ms;
}
input[role='switch']:checked {
  background-color: #2bbe82;
  background-position: right;
}
.hint {
  margin: 12px 0 0;
  font-size: 13px;
}
