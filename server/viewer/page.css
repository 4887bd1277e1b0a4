@import './base.css';
@import './model-page.css';
@import './dialog.css';
