<p>Reading a solution feels like learning. Working it out with the answer covered is what makes it stay.</p>
<h2>Two weeks before the exam</h2>
<table>
  <tr><th>Days</th><th>What to do</th></tr>
  <tr><td>1–3</td><td>Open Weak points and redo the subject with the most mistakes.</td></tr>
  <tr><td>4–10</td><td>Clear what is due each day. Twenty minutes is enough.</td></tr>
  <tr><td>11–12</td><td>Print a restored paper and sit it against the clock.</td></tr>
  <tr><td>13–14</td><td>Redo only what is not mastered, and sleep well.</td></tr>
</table>
<h2>Match the cure to the mistake</h2>
<ul>
  <li><strong>Concept:</strong> reread the textbook's example, then explain it aloud.</li>
  <li><strong>Calculation:</strong> write one step a line, and check with the inverse operation.</li>
  <li><strong>Misread:</strong> underline what is asked, the units, and words such as <em>not</em> and <em>at least</em>.</li>
  <li><strong>Careless:</strong> note exactly what happened. “Copied 6 as 0” can be checked next time; “careless” cannot.</li>
</ul>
<blockquote>For parents: ask “Which step went wrong?” and wait. Finding it is the useful part.</blockquote>
