<p>Only pieces of the same size can be added. That is why a sum needs a common denominator and a product does not.</p>
<figure>
  <img src="fraction-bars.svg" alt="A bar with three sixths shaded, one with two sixths, and one with five sixths">
  <figcaption>Three sixths and two sixths make five sixths.</figcaption>
</figure>
<p>$$\frac{1}{2}+\frac{1}{3}=\frac{3}{6}+\frac{2}{6}=\frac{5}{6}$$</p>
<h2>The three rules</h2>
<table>
  <tr><th>To</th><th>Do this</th></tr>
  <tr><td>Add or subtract</td><td>Make the denominators equal, then work on the numerators only.</td></tr>
  <tr><td>Multiply</td><td>Cancel first, then multiply straight across.</td></tr>
  <tr><td>Divide</td><td>Turn the <mark>second</mark> fraction over and multiply.</td></tr>
</table>
<h2>Where marks are lost</h2>
<ol>
  <li><strong>Adding the denominators.</strong> $\frac{1}{2}+\frac{1}{3}$ cannot be $\frac{2}{5}$, which is less than a half.</li>
  <li><strong>Multiplying mixed numbers part by part.</strong> Write $1\frac{1}{2}$ as $\frac{3}{2}$ first.</li>
  <li><strong>Stopping early.</strong> $\frac{6}{8}$ is not finished until it is $\frac{3}{4}$.</li>
</ol>
<blockquote>Estimate first. Dividing a positive number by a fraction between 0 and 1 always makes it larger.</blockquote>
