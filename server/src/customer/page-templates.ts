import { STYLES } from "./page-styles";

// Mustache escapes every {{value}}; nothing here uses its raw form.

export const SCRIPT_PATH = "/c/live.js";

export const FRAME = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<meta name="htmx-config" content='{"allowEval":false,"historyEnabled":false}'>
<link rel="icon" href="data:,">
<title>{{company}}</title>
<style>${STYLES}</style>
</head>
<body>
<header>{{company}}</header>
<main>{{> content}}</main>
</body>
</html>`;

export const CONVERSATION = `<div hx-get="{{path}}/conversation?shown={{revision}}" hx-trigger="every 2s" hx-swap="outerHTML">
<div class="title"><h1>Complaint {{number}}</h1><span class="status {{status}}">{{statusLabel}}</span></div>
<ol aria-label="Conversation">
{{#messages}}<li{{#mine}} class="mine"{{/mine}}><p>{{body}}</p><small>{{sender}} · {{time}}</small></li>{{/messages}}
</ol>
{{^messages}}<p class="hint">No messages yet. Write to us below, and our answer will appear here.</p>{{/messages}}
</div>`;

export const COMPLAINT = `<section>
{{> conversation}}
<form id="reply" method="post" action="{{path}}">
<input type="hidden" name="formId" value="{{formId}}">
<label for="body">Your message</label>
<textarea id="body" name="body" rows="3" maxlength="{{maxLength}}" required></textarea>
<button>Send</button>
</form>
</section>
{{#slides}}<section>
{{#imageUrl}}<img src="{{imageUrl}}" alt="" loading="lazy">{{/imageUrl}}
<small>{{step}}</small><h2>{{title}}</h2><p>{{body}}</p>
</section>{{/slides}}
<script src="${SCRIPT_PATH}" defer></script>`;

export const PROBLEM = `<section>
<h1>{{heading}}</h1>
<p class="hint">{{advice}}</p>
{{#unsent}}<label for="unsent">What you wrote</label><textarea id="unsent" rows="5" readonly>{{unsent}}</textarea>{{/unsent}}
{{#canGoBack}}<a href="">Back to the conversation</a>{{/canGoBack}}
</section>`;
