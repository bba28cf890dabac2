bole: b ao1 l ah1
erlang: er1 l aa1 ng
hailibu: hh ay1 l iy0 b uw1
hohhot: hh ow0 hh aa1 t
jingwei: jh ih1 ng w ey1
kung: k uh1 ng
mencius: m eh1 n sh iy0 ax0 s
pipa: p iy1 p aa1
tiying: t iy1 y ih1 ng
turpan: t uh1 r p aa1 n
urumqi: uw0 r uw1 m ch iy0
wechat: w iy1 ch ae1 t
